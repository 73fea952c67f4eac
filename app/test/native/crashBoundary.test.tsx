import { EMPTY_HISTORY } from '@pressleaf/core';
import { emptyDesign } from '@pressleaf/core/test';
import { Text } from 'react-native';
import { act, create } from 'react-test-renderer';
import { designStore } from '../../src/data/designs';
import CrashBoundary from '../../src/presentation/components/shell/CrashBoundary';
import { commonStrings } from '../../src/presentation/strings/common';
import { provideTestServices } from '../support/services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { storage, crashReports } = provideTestServices();
const error = new TypeError('The canvas broke');

function Screen({ name, broken }: { name: string; broken: boolean }) {
  if (broken) throw error;
  return <Text>{name}</Text>;
}

const app = (broken: boolean) => (
  <CrashBoundary>
    {recovered => <Screen name={recovered ? 'Home' : 'Editor'} broken={broken && !recovered} />}
  </CrashBoundary>
);

it('an error in drawing a screen is reported, saves the open design and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const screen = await act(async () => create(app(false)));
  const design = emptyDesign();
  designStore().save(design, EMPTY_HISTORY);

  await act(async () => screen.update(app(true)));
  expect(crashReports.report).toHaveBeenCalledWith(error);
  expect(await storage.get(`designs/${design.id}/content`)).toBe(JSON.stringify(design));
  expect(JSON.stringify(screen)).toContain(commonStrings.crash.saved);

  await act(async () => screen.root.findByProps({ label: commonStrings.crash.action }).props.onPress());
  expect(screen.toJSON()).toMatchObject({ children: ['Home'] });
});
