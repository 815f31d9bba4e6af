import { buildProfile } from '../../testing/factories';
import { profileSchema } from './profileSchema';

function validateName(name) {
  return profileSchema.validate(buildProfile({ name }));
}

test.each([
  ['surrounding and repeated spaces', '  Anna   Lena ', 'Anna Lena'],
  ['30 decomposed accented letters', 'e\u0301'.repeat(30), 'é'.repeat(30)],
  ['30 emoji', '🦊'.repeat(30), '🦊'.repeat(30)],
  ['an emoji with joiners', '👩‍🚀', '👩‍🚀'],
])('accepts a name with %s', async (_description, name, expectedName) => {
  await expect(validateName(name)).resolves.toMatchObject({ name: expectedName });
});

test.each([
  ['no characters', ''],
  ['only spaces', '   '],
  ['only invisible characters', '\u200b\u00a0\u200d'],
  ['31 characters', 'a'.repeat(31)],
])('rejects a name with %s', async (_description, name) => {
  await expect(validateName(name)).rejects.toMatchObject({ path: 'name' });
});
