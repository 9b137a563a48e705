import type { Topic, Watched } from '@patrol/core';
import type { Write, Writer } from '../../records/writer';

/** A subject to look at again: at once, or when `from` has come. */
export interface Touch {
  subject: string;
  from: number;
}

/** The server's side of a topic in the table of concerns. */
export interface Watcher<T extends Topic> {
  touchedBy(writer: Writer, write: Write): Promise<Touch[]>;
  read(writer: Writer, subject: string): Promise<Watched[T]>;
}
