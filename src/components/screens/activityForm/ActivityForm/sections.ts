import type {ComponentType} from 'react';
import type {ActivityFormValues} from '../values/ActivityFormValues';
import {EffortSection} from './components/EffortSection';
import {GroupSection} from './components/GroupSection';
import {InterestsSection} from './components/InterestsSection';
import {LevelSection} from './components/LevelSection';
import {NotesSection} from './components/NotesSection';
import {ParticipantsSection} from './components/ParticipantsSection';
import {RepeatSection} from './components/RepeatSection';
import {SportSection} from './components/SportSection';
import {StartSection} from './components/StartSection';
import {TitleSection} from './components/TitleSection';
import {TrainingPlanSection} from './components/TrainingPlanSection';
import type {SectionProps} from './SectionProps';

interface SectionDefinition {
  Section: ComponentType<SectionProps>;
  /** The fields whose errors the section shows. */
  fieldNames: (keyof ActivityFormValues)[];
}

/** In display order. */
export const SECTIONS: SectionDefinition[] = [
  {Section: SportSection, fieldNames: ['sport']},
  {Section: TitleSection, fieldNames: ['title', 'raceName', 'raceInfo']},
  {Section: StartSection, fieldNames: ['startAt', 'meetLat', 'meetLabel']},
  {Section: EffortSection, fieldNames: ['distanceKm', 'durationMin']},
  {Section: TrainingPlanSection, fieldNames: ['trainingPlan']},
  {Section: LevelSection, fieldNames: []},
  {Section: ParticipantsSection, fieldNames: ['minParticipants', 'maxParticipants']},
  {Section: InterestsSection, fieldNames: ['interests']},
  {Section: NotesSection, fieldNames: ['notes']},
  {Section: GroupSection, fieldNames: []},
  {Section: RepeatSection, fieldNames: []},
];

export const ERROR_FIELD_NAMES = SECTIONS.flatMap(({fieldNames}) => fieldNames);
