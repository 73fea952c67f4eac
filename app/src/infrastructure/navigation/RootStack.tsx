import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import EditorScreen from '../../presentation/screens/editor/EditorScreen';
import NewDesignScreen from '../../presentation/screens/newDesign/NewDesignScreen';
import HomeTabs from './HomeTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export default function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="NewDesign" component={NewDesignScreen} />
      {/* Swiping back would fight with dragging a piece near the edge. */}
      <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
    </Stack.Navigator>
  );
}
