import { UserError } from '@/utils/errors';

/** Data that this install may never open again, so that erasing it or restoring is a way out. */
export class Unreadable extends UserError {}

export class KeyUnreadable extends Unreadable {
  message =
    'Your data is here, but the key that opens it could not be read. This can pass after a restart of the phone. A key never moves to a new phone, so restore a backup there. Nothing has been changed.';
}

export class DataMissing extends Unreadable {
  message =
    'The file that holds your spots and catches is missing or empty. Your photos and the key have been left as they are, so everything opens again if the file is put back.';
}

export class DataDamaged extends Unreadable {
  message =
    'The file that holds your spots and catches is too damaged to open. Nothing has been changed.';
}

export class NewerFormat extends UserError {
  message =
    'Your data was saved by a newer version of this app. Update the app to open it. Nothing has been changed.';
}
