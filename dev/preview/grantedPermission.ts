import type { Permission } from '@/device/permission';

export const grantedPermission: Permission = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};
