import type {ReportReason} from '../../safety/report';
import type {ChangedField, NotificationKind} from '../notification';

export interface NotificationDictionary {
  kinds: Record<NotificationKind, string>;
  changedFields: Record<ChangedField, string>;
  conjunction: string;
  formatChanges(fieldList: string): string;
  moderationReasons: Record<ReportReason, string>;
  formatModerationReason(reason: string): string;
  formatChatMessage(senderAlias: string, excerpt: string): string;
}
