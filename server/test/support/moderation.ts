import type { Report } from '../../src/modules/reports/schemas.js';
import type { TestUser } from './factories.js';

export function reportPost(reporter: TestUser, targetId: string) {
  return reporter.api.post('/reports').send({ targetType: 'post', targetId, reason: 'Spam' });
}

export async function listReports(admin: TestUser) {
  const { body } = await admin.api.get('/reports').expect(200);
  return body.items as Report[];
}

export async function removeMember(admin: TestUser, membershipId: string) {
  await admin.api.delete(`/members/${membershipId}`).expect(204);
}
