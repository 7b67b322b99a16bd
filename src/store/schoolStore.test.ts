import { createSchool } from '../../dev/testing/apiRecords';
import { startTestSession, stubApi } from '../../dev/testing/session';
import { refreshSchool, setSchool, useSchoolStore } from './schoolStore';

test('a response that was requested before a PIN change does not restore the old PIN', async () => {
  await startTestSession();
  stubApi(() => ({ status: 200, data: createSchool({ kioskPinHash: 'old' }) }));

  await Promise.all([refreshSchool(), setSchool(createSchool({ kioskPinHash: 'new' }))]);

  expect(useSchoolStore.getState().school?.kioskPinHash).toBe('new');
});
