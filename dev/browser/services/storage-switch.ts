import { FileWriteError } from "../../../apps/mobile/src/app/services/storage";
import { switchStore } from "../persistent-switches";

export function assertStorageReadable(): void {
  if (switchStore.getState().storage === "unreadable")
    throw new Error('The storage switch is "unreadable"');
}

export function assertStorageWritable(): void {
  if (switchStore.getState().storage === "full")
    throw new FileWriteError('The storage switch is "full"');
}
