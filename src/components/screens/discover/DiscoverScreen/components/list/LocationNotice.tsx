import {useAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/blocks/Banner/Banner';
import {isLocationOfferAnsweredAtom} from '../../hooks/discoverAtoms';
import type {ControlProps} from '../discoverProps';

/** Says why Discover is not centred on the device, and offers the next step. */
export function LocationNotice({discover, onOpenSheet}: ControlProps): ReactElement | null {
  const {t} = useTranslation();
  const [isOfferAnswered, setIsOfferAnswered] = useAtom(isLocationOfferAnsweredAtom);
  const {area, centre, device} = discover;
  const isAroundHome = area.kind === 'circle' && centre?.source === 'home';

  async function handleOfferPress(): Promise<void> {
    await discover.selectDevice();
    setIsOfferAnswered(true);
  }

  if (centre === null) {
    return (
      <Banner
        tone="success"
        icon="magnify"
        message={t('discover.location.searchPrompt')}
        onPress={() => onOpenSheet('origin')}
      />
    );
  }
  if (isAroundHome && device.isAbroad) {
    return <Banner icon="earth" message={t('discover.location.abroadAroundHome')} />;
  }
  if (isAroundHome && device.permission === 'undetermined' && !isOfferAnswered) {
    return (
      <Banner
        tone="success"
        icon="near-me"
        message={t('discover.location.offer')}
        onPress={() => void handleOfferPress()}
      />
    );
  }
  return null;
}
