import type {Activity} from '@sillage/domain/activities/activity';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '@/components/blocks/IconTile/IconTile';
import {Row} from '@/components/blocks/Row/Row';
import {RowGroup} from '@/components/blocks/RowGroup/RowGroup';
import {useActivitySharing} from '@/components/screens/activity/hooks/useActivitySharing';

export function SharePlanCard({activity}: {activity: Activity}): ReactElement {
  const {t} = useTranslation();
  const {sharePlan} = useActivitySharing(activity);
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="shield-check-outline" color="success" size={40} />}
        title={t('activity.share.planAction')}
        subtitle={t('activity.share.planHint')}
        onPress={sharePlan}
      />
    </RowGroup>
  );
}
