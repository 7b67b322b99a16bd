import { createGuardianValues, toFormValues, toStudentUpdate } from './studentForm';

const mother = { ...createGuardianValues(), email: 'mother@example.jp' };
const father = { ...createGuardianValues(), email: 'father@example.jp' };
const aunt = { ...createGuardianValues(), email: 'aunt@example.jp' };
const renamedMother = { ...mother, name: 'Yuko' };

/** The form was opened with the mother and the father. */
function getSentGuardians({ edited, current }: Record<'edited' | 'current', (typeof mother)[]>) {
  const toValues = (guardians: (typeof mother)[]) => ({ ...toFormValues(undefined), guardians });
  return toStudentUpdate(toValues([mother, father]), toValues(edited), toValues(current)).guardians;
}

test("a guardian's edit keeps an opt-out from another device", () => {
  const current = [{ ...mother, notify: false }, father];
  expect(getSentGuardians({ edited: [renamedMother, father], current })).toMatchObject([
    { name: 'Yuko', notify: false },
    { email: father.email },
  ]);
});

test('a guardian whom another device removed does not return', () => {
  expect(getSentGuardians({ edited: [renamedMother, father], current: [mother] })).toMatchObject([
    { name: 'Yuko' },
  ]);
});

test('a removal keeps a guardian whom another device added', () => {
  expect(getSentGuardians({ edited: [mother], current: [mother, father, aunt] })).toMatchObject([
    { email: mother.email },
    { email: aunt.email },
  ]);
});

test('an added guardian follows the stored ones', () => {
  expect(getSentGuardians({ edited: [mother, father, aunt], current: [mother, father] })).toMatchObject([
    { email: mother.email },
    { email: father.email },
    { email: aunt.email },
  ]);
});
