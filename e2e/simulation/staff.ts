import type { Role, User as Account } from '@patrol/core';
import { finishRestore } from '@/lib/services/work/commands/restore';
import { editUser, inviteUser } from '@/lib/services/work/commands/users';
import { readRestoreCheck } from '@/lib/services/work/queries/restore';
import { createUser, editAccount } from '../../backend/features/accounts/users';
import { transact } from '../../backend/records/transact';
import type { Servers } from './servers';
import { find, readTruth } from './truth';
import { NothingToDo, type Action } from './user';

const PASSWORD = 'only for the simulation';
const ROLES: Role[] = ['supervisor', 'officer', 'officer', 'supervisor'];

export type Member = Account & { password: string };

/** Everyone who knows their password. The first is a supervisor whom nobody disables. */
export class Staff {
  readonly all: Member[] = [];
  private invited = 0;

  constructor(private readonly servers: Servers) {}

  get keeper() {
    return this.all[0]!;
  }

  async hire() {
    for (const [index, role] of ROLES.entries()) {
      const person = { email: `${index}@example.com`, displayName: `${role} ${index}`, role };
      this.all.push({
        ...(await createUser(this.servers.deps, person, PASSWORD)).user,
        password: PASSWORD,
      });
    }
  }

  /** What supervisors do about accounts. Each needs a connection. */
  // prettier-ignore
  readonly actions: [number, string, Action][] = [
    [1, 'invite', async ({ session }) => {
      const name = `newcomer${++this.invited}`;
      const invite = { email: `${name}@example.com`, displayName: name, role: 'officer' } as const;
      const { user, password } = await inviteUser(session, invite, session.newId());
      this.all.push({ ...user, password });
    }],
    [1, 'disable or enable', async (user) => {
      const { id, active } = await user.choose('user', {}, (other) => ![this.keeper.id, user.id].includes(other.id));
      if (active) user.witness.disabledUsers.add(id);
      await editUser(user.session, id, { active: !active });
    }],
    [12, 'finish restore', async ({ session }) => {
      if ((await session.store.read(readRestoreCheck))?.accountsToReturn !== 0) throw new NothingToDo();
      await finishRestore(session);
    }],
  ];

  /** So that all work can be handed in: nobody stays disabled, and who is missing is invited again. */
  async readmit() {
    const { deps } = this.servers;
    const { user: users } = await readTruth(this.servers);
    for (const { id } of users.filter(({ active }) => !active)) {
      await transact(deps, (writer) =>
        editAccount(writer, this.keeper, id, { active: true } as object),
      );
    }
    for (let number = 1; number <= this.invited; number++) {
      const email = `newcomer${number}@example.com`;
      if (users.some((user) => user.email === email)) continue;
      const invite = { email, displayName: `newcomer${number}`, role: 'officer' } as const;
      const { user, password } = await createUser(deps, invite);
      Object.assign(find(this.all, user.id) ?? {}, { password });
    }
  }
}
