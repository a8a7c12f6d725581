import { usePermissionStatus } from '../../components/state/usePermissionStatus';
import { AUTO_RESPONSE_PERMISSIONS, type AutoResponseName } from '../../features/auto-response/AutoResponse';
import type { PermissionStatus } from '../../platform/Permissions';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

export interface AutoResponseControl {
  /** False where this phone or build can never have the permission, even if an imported setting is true. */
  isOn: boolean;
  permissionStatus: PermissionStatus;
  /** Switching on asks for the permission first, and has no effect if it is refused. */
  setIsOn: (isOn: boolean) => Promise<void>;
  requestPermission: () => Promise<boolean>;
}

export function useAutoResponse(name: AutoResponseName): AutoResponseControl {
  const { permissions } = useServices();
  const permissionName = AUTO_RESPONSE_PERMISSIONS[name];
  const permissionStatus = usePermissionStatus(permissionName);
  const [settingValue, setSettingValue] = useSetting(name);
  const isAvailable = permissionStatus !== 'unsupported' && permissionStatus !== 'undeclared';

  function requestPermission(): Promise<boolean> {
    return permissions.requestPermission(permissionName);
  }

  async function setIsOn(isOn: boolean): Promise<void> {
    if (!isOn || (await requestPermission())) {
      setSettingValue(isOn);
    }
  }

  return { isOn: settingValue && isAvailable, permissionStatus, setIsOn, requestPermission };
}
