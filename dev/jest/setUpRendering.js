import '@shopify/flash-list/jestSetup';
// NativeWind registers the core components on import, except when NODE_ENV is "test".
import 'react-native-css-interop/dist/runtime/components';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Longer than the retries of a failing query.
configure({ asyncUtilTimeout: 15_000 });
