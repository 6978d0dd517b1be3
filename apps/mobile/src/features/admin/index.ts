import type { RecordType } from '@steadykin/domain/admin';
import type { AppFeature } from '../../ui/feature';
import { AccountListScreen } from './AccountListScreen';
import { AdminScreen } from './AdminScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { AuditListScreen } from './AuditListScreen';
import { FeedbackListScreen } from './FeedbackListScreen';
import { ImportScreen } from './ImportScreen';
import { OrderListScreen } from './OrderListScreen';
import { NewRecordScreen, RecordEditorScreen } from './RecordEditorScreen';
import { RecordListScreen } from './RecordListScreen';
import { ReportQueueScreen } from './ReportQueueScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Admin: undefined;
    AdminRecords: { type: RecordType };
    AdminRecord: { type: RecordType; id: string };
    AdminNewRecord: { type: RecordType };
    AdminImport: { type: RecordType };
    AdminReports: undefined;
    AdminFeedback: undefined;
    AdminOrders: undefined;
    AdminAccounts: undefined;
    AdminAnnouncement: undefined;
    AdminAudit: undefined;
  }
}

export const adminFeature: AppFeature = {
  screens: {
    Admin: { path: 'admin', access: 'staff', getComponent: () => AdminScreen },
    AdminRecords: {
      path: 'admin/records/:type',
      access: 'staff',
      getComponent: () => RecordListScreen,
    },
    AdminRecord: {
      path: 'admin/records/:type/:id',
      access: 'staff',
      getComponent: () => RecordEditorScreen,
    },
    AdminNewRecord: {
      path: 'admin/new/:type',
      access: 'staff',
      getComponent: () => NewRecordScreen,
    },
    AdminImport: { path: 'admin/import/:type', access: 'staff', getComponent: () => ImportScreen },
    AdminReports: { path: 'admin/reports', access: 'staff', getComponent: () => ReportQueueScreen },
    AdminFeedback: {
      path: 'admin/feedback',
      access: 'staff',
      getComponent: () => FeedbackListScreen,
    },
    AdminOrders: { path: 'admin/orders', access: 'staff', getComponent: () => OrderListScreen },
    AdminAccounts: {
      path: 'admin/accounts',
      access: 'staff',
      getComponent: () => AccountListScreen,
    },
    AdminAnnouncement: {
      path: 'admin/announcement',
      access: 'staff',
      getComponent: () => AnnouncementScreen,
    },
    AdminAudit: { path: 'admin/audit', access: 'staff', getComponent: () => AuditListScreen },
  },
};
