import type { NoticeService } from '../notices/createNoticeService';
import type { PermissionService } from '../permissions/createPermissionService';

interface Dependencies {
  notices: NoticeService;
  permissions: PermissionService;
}

export function showHomeRoleNotice({ notices, permissions }: Dependencies): void {
  notices.showNotice({ code: 'shortcutNeedsHomeRole', onAction: () => void permissions.requestPermission('homeRole') });
}
