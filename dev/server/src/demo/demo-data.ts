import type { Country } from '@inbox/domain';
import type { Database } from '@inbox/server/database/database';
import { hashPassword } from '@inbox/server/modules/auth/passwords';
import { createUser } from '@inbox/server/modules/users/users';
import { createWorkspace } from '@inbox/server/modules/workspaces/create-workspace';
import { addMembership } from '@inbox/server/modules/workspaces/memberships';
import type { LocalStack } from '../local-stack';
import type { MemberReference } from '../seeding/seeds';
import { WorkspaceSeeder } from '../seeding/workspace-seeder';
import { seedCoffeeRoastery } from './coffee-roastery';
import { DEMO_PASSWORD, demoAccounts, type DemoTeam } from './demo-accounts';
import { seedPerfumeShop } from './perfume-shop';

export async function seedDemoData(stack: LocalStack): Promise<void> {
  const { database } = stack.context;
  const team = await createDemoTeam(database);

  async function createSeeder(name: string, country: Country, agents: MemberReference[]): Promise<WorkspaceSeeder> {
    return database.transaction().execute(async (transaction) => {
      const workspaceId = await createWorkspace(transaction, { name, country }, team.rami.userId);
      for (const { userId } of agents) {
        await addMembership(transaction, { workspaceId, userId }, 'agent');
      }
      return new WorkspaceSeeder(stack, workspaceId);
    });
  }

  await seedPerfumeShop(await createSeeder('Oud & Amber', 'SA', [team.sara, team.omar, team.noor]), team);
  await seedCoffeeRoastery(await createSeeder('Sidra Coffee', 'AE', [team.sara]), team);
}

async function createDemoTeam(database: Database): Promise<DemoTeam> {
  const credentials = { passwordHash: await hashPassword(DEMO_PASSWORD), emailVerifiedAt: new Date() };
  const createMember = async (key: keyof DemoTeam): Promise<MemberReference> => ({
    userId: await createUser(database, { ...demoAccounts[key], ...credentials }),
  });
  return {
    rami: await createMember('rami'),
    sara: await createMember('sara'),
    omar: await createMember('omar'),
    noor: await createMember('noor'),
  };
}
