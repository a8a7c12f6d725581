export interface PairedDevice {
  /** The hardware address. */
  id: string;
  name: string;
}

export interface BluetoothDevices {
  /** Requires the `bluetooth` permission. Resolves to null while Bluetooth is off, because Android then lists none. */
  listPairedDevices: () => Promise<PairedDevice[] | null>;
  /** Opens the system page on which Bluetooth is switched on and devices are paired. */
  openSettings: () => Promise<void>;
}
