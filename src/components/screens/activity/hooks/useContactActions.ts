import type {Participation} from '@sillage/domain/participations/participation';
import {useTranslation} from 'react-i18next';
import type {SheetAction} from '@/components/blocks/ActionSheet/ActionSheet';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {formatPhone} from '@/utils/format/formatPhone';

type Contact = Pick<Participation, 'alias' | 'phone' | 'contactEmail'>;

/** Lists the ways to reach a member, the phone first. */
export function useContactActions(): (contact: Contact) => SheetAction[] {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();

  function openContact(url: string, contact: string): void {
    openUrl(url, t('requests.member.contactFailed', {contact}));
  }

  return ({alias, phone, contactEmail}) => {
    const actions: SheetAction[] = [];
    if (phone) {
      const description = formatPhone(phone);
      actions.push({
        icon: 'phone-outline',
        label: t('requests.member.call', {alias}),
        description,
        onPress: () => openContact(`tel:${phone}`, description),
      });
    }
    if (contactEmail) {
      // Encoded, so that a `?` or `&` in the address cannot add a recipient or a body.
      const address = contactEmail.split('@').map(encodeURIComponent).join('@');
      actions.push({
        icon: 'email-outline',
        label: t('requests.member.email', {alias}),
        description: contactEmail,
        onPress: () => openContact(`mailto:${address}`, contactEmail),
      });
    }
    return actions;
  };
}
