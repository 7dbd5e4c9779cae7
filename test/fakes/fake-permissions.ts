import type { Permission, PermissionAnswer, Permissions } from '../../src/device/permissions';

export class FakePermissions implements Permissions {
  readonly granted = new Set<Permission>();
  /** One entry for each dialog that the system showed. */
  readonly dialogs: Permission[] = [];
  answer: PermissionAnswer = 'granted';

  async request(permission: Permission): Promise<PermissionAnswer> {
    if (this.granted.has(permission)) return 'granted';
    this.dialogs.push(permission);
    if (this.answer === 'granted') this.granted.add(permission);
    return this.answer;
  }
}
