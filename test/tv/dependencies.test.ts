import rootPackage from '../../package.json';
import tvPackage from '../../tv/package.json';

test('the TV project lists the versions that the root installs', () => {
  expect(rootPackage.dependencies).toMatchObject(tvPackage.dependencies);
});
