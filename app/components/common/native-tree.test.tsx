import { findNativeTreeFaults } from '@ironweek/test/app/native-tree-faults';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text as NativeText, Platform, Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PressableScale } from './PressableScale';
import { Row } from './Stack';
import { Stat } from './Stat';
import { Text } from './Text';

const listFaults = (element: ReactElement) => findNativeTreeFaults(render(<View>{element}</View>).UNSAFE_root);

const FAULTY_ELEMENTS = {
  'text outside Text': <View>0</View>,
  'NaN in an SVG path': (
    <Svg>
      <Path d="M0 NaN" />
    </Svg>
  ),
  'hides a nested control': (
    <Pressable>
      <Pressable />
    </Pressable>
  ),
  'loses its borderRadius': <View style={{ borderRadius: 8 }} />,
  'overflows its row': (
    <Row>
      <Text>Monday · Wednesday · Friday</Text>
    </Row>
  ),
};

it.each(Object.entries(FAULTY_ELEMENTS))('detects "%s"', (message, element) => {
  expect(listFaults(element)).toEqual([expect.stringContaining(message)]);
});

it('gives nested text no line height of its own on Android', () => {
  const nestedText = (
    <NativeText>
      <NativeText style={{ lineHeight: 22 }}>kg</NativeText>
    </NativeText>
  );
  expect(listFaults(nestedText)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(listFaults(<Stat variant="displayLarge" value="102" unit="kg" />)).toEqual([]);
});

it('makes a statistic inside a control part of that control', () => {
  const { root } = render(
    <PressableScale>
      <Stat value="12" label="Followers" />
    </PressableScale>,
  );
  expect(root.findAll(({ type, props }) => (type as string) === 'View' && props.accessible)).toHaveLength(1);
});
