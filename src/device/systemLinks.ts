export interface SystemLinks {
  openAppSettings(): Promise<void>;
  /** Opens the dialler. Resolves to false on a device that has none, such as most tablets. */
  dialPhoneNumber(phoneNumber: string): Promise<boolean>;
}
