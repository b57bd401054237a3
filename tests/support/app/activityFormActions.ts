import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {pressButton} from './pressButton';

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openCreateForm() {
  await screen.findByRole('tab', {name: 'Discover'});
  fireEvent.press(screen.getAllByRole('button', {name: 'Propose an activity'}).at(-1));
  await screen.findByRole('button', {name: 'Publish'});
}

export async function chooseStart(startAt: Date) {
  await pressButton(/^Start, /);
  typeText('Date picker', startAt.toISOString());
}

export async function searchMeetingPoint(query: string) {
  await pressButton('Choose a meeting point');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

export async function chooseMeetingPoint(query: string, resultName: RegExp) {
  await searchMeetingPoint(query);
  const [firstResult] = await screen.findAllByRole('button', {name: resultName});
  fireEvent.press(firstResult);
  await screen.findByLabelText('Where exactly?');
}

/** The wheels open on one hour. */
async function chooseSeventyMinutes() {
  await pressButton('Duration');
  await screen.findByRole('adjustable', {name: 'Minutes'});
  range(10).forEach(() =>
    fireEvent(screen.getByRole('adjustable', {name: 'Minutes'}), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    }),
  );
  await pressButton('Done');
}

/** 10 km in 70 min. */
export async function fillTitleAndEffort(title: string) {
  typeText('Title', title);
  typeText('Distance', '10');
  await chooseSeventyMinutes();
}

export async function fillRequiredFields(title: string) {
  await fillTitleAndEffort(title);
  await chooseMeetingPoint('annecy', /^Annecy, 74/);
}
