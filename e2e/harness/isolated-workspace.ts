import { seedPerfumeShop } from '@inbox/dev-server/demo/perfume-shop';
import { WorkspaceSeeder } from '@inbox/dev-server/seeding/workspace-seeder';
import { createTestMember, createTestWorkspace, TEST_PASSWORD } from '@inbox/server/test/test-workspace';

let memberCount = 0;

/** Returns a `WorkspaceSeeder` with an administrator and an agent. `overrides` sets columns of the workspace. */
export async function createIsolatedWorkspace(stack, overrides = {}) {
  const { workspaceId, ...members } = await createTestWorkspace(stack, overrides);
  const seeder = new WorkspaceSeeder(stack, workspaceId);
  const admin = await addSignInDetails(stack, members.admin);
  const agent = await addSignInDetails(stack, members.agent);

  async function addMember(options) {
    return addSignInDetails(stack, await createTestMember(stack, workspaceId, options));
  }

  /** Returns the conversations by contact name. */
  async function seedDemoData() {
    const omar = await addMember({ displayName: 'Omar Fahad' });
    const noor = await addMember({ displayName: 'Noor Salem' });
    return seedPerfumeShop(seeder, { rami: admin, sara: agent, omar, noor });
  }

  return Object.assign(seeder, { admin, agent, addMember, seedDemoData });
}

/** Replaces the generated email address with a short one, because screenshots show it. */
async function addSignInDetails({ database }, member) {
  memberCount += 1;
  const firstName = /^[a-z]+/i.exec(member.displayName)?.[0] ?? 'member';
  const email = `${firstName.toLowerCase()}${memberCount}@example.com`;
  await database.updateTable('users').set({ email }).where('id', '=', member.userId).execute();
  return { ...member, email, password: TEST_PASSWORD, pushToken: member.userId.replaceAll('-', '') };
}
