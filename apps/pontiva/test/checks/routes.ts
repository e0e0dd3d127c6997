import { screen } from '@testing-library/react-native';
import { addressOf, routesByRole } from '../../../../e2e/support/routes';
import { become, launchAt, read, routeFiles, sees, settle } from '../phone/gestures';

test('every file in app/ is among the routes below', () => {
  const listed = Object.values(routesByRole).flatMap((routes) =>
    routes.map(([file]) => `./${file}.tsx`),
  );
  const screens = routeFiles.keys().filter((file) => !file.endsWith('/_layout.tsx'));
  expect(new Set(listed)).toEqual(new Set(screens));
});

describe.each(Object.entries(routesByRole))('%s', (role, routes) => {
  for (const [file, text, address] of routes)
    test(`${file} shows ${text}`, async () => {
      await become(role);
      launchAt(await addressOf(read, file, address));
      await sees(text);
      await settle();
      expect(screen.queryByText(/ran into a problem|could not be loaded|^Not allowed/)).toBeNull();
    });
});
