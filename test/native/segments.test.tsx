import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Segments } from '@/components/ui/segments';
import { phone } from '@/device';
import { WiringContext } from '@/hooks/use-services';

const VIEWPORT_WIDTH = 300;

test.each([
  { contentWidth: 300, offset: 0, expected: [] },
  { contentWidth: 500, offset: 0, expected: ['chevron-forward'] },
  { contentWidth: 500, offset: 100, expected: ['chevron-back', 'chevron-forward'] },
  { contentWidth: 500, offset: 200, expected: ['chevron-back'] },
])(
  'options $contentWidth wide at offset $offset show $expected',
  async ({ contentWidth, offset, expected }) => {
    render(
      <WiringContext value={{ device: phone }}>
        <Segments
          label="Period"
          options={['a', 'b']}
          nameOf={String}
          value="a"
          onChange={jest.fn()}
        />
      </WiringContext>,
    );
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    await act(async () => {
      fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: VIEWPORT_WIDTH } } });
      fireEvent(scrollView, 'contentSizeChange', contentWidth, 44);
      fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: offset } } });
    });
    expect(screen.UNSAFE_queryAllByType(Ionicons).map(({ props }) => props.name)).toEqual(expected);
  },
);
