/** `saved` holds only while the database has every change. `failed` lasts until a write succeeds. */
export type SaveState = 'saved' | 'saving' | 'failed';
