import type { ComponentType } from 'react';
import type { Sql } from '../db/sql';
import type { Purchases } from './purchases/purchases';

export type DatePickerProps = {
  value: Date;
  onPick(date: Date): void;
  onClose(): void;
};

export type ImageSharing = {
  share(pngBase64: string, fileName: string): Promise<void>;
  /** Deletes the images of earlier shares. */
  clear(): Promise<void>;
};

/** What the entry point hands to the app. */
export type Services = {
  openSql(): Promise<Sql>;
  newId(): string;
  purchases: Purchases;
  sharing: ImageSharing;
  /** Mounted while the user is picking a date. */
  DatePicker: ComponentType<DatePickerProps>;
};
