import { app } from './state';

const tasks = (app.tasks ??= new Map());

export function defineTask(name: string, executor: (body: unknown) => Promise<unknown>): void {
  tasks.set(name, executor);
}
