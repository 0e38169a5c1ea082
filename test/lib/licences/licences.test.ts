import licences from '@/lib/licences/licences.json';
import packageJson from '@/package.json';

const listedNames = licences.packages.map(({ name }) => name);

test('lists every runtime dependency (update with `npm run licences:generate`)', () => {
  const dependencyNames = Object.keys(packageJson.dependencies);

  expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('lists the font under the Open Font License', () => {
  expect(licences.packages).toContainEqual(
    expect.objectContaining({ name: 'Figtree', licence: 'OFL-1.1' }),
  );
});

test('has a copyright notice for every package', () => {
  expect(licences.packages.filter(({ copyright }) => !/^Copyright /.test(copyright))).toEqual([]);
});

test('has one text for each licence in use', () => {
  const usedLicences = new Set(licences.packages.map(({ licence }) => licence));

  expect(new Set(Object.keys(licences.texts))).toEqual(usedLicences);
});
