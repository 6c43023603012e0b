import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/screenTesting/renderComponent';
import { AppText } from './AppText';

test('body text follows the system font scale up to 200%', async () => {
  await renderComponent(<AppText>Text</AppText>);

  expect(screen.getByText('Text')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Text')).not.toHaveProp('allowFontScaling', false);
});

// Android applies maxFontSizeMultiplier to the font size but not to the line height.
test.each([
  [1, 1],
  [1.2, 1.2],
  [2, 1.3],
])(
  'at font scale %d, fixed text scales its size and line height by %d',
  async (fontScale, factor) => {
    await renderComponent(<AppText isFixed>Text</AppText>, { system: { fontScale } });

    expect(screen.getByText('Text')).toHaveProp('allowFontScaling', false);
    expect(screen.getByText('Text')).toHaveStyle({
      fontSize: 15 * factor,
      lineHeight: 21 * factor,
    });
  },
);
