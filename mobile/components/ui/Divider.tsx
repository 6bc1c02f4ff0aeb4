import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../lib/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((palette) => ({
  divider: { height: 1, backgroundColor: palette.rule },
}));
