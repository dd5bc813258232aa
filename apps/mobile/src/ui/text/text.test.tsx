import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/render-component';
import { Text } from './text';

describe('Text', () => {
  it.each([
    ['Hello', { fontFamily: 'latin-400', writingDirection: 'ltr' }],
    ['مرحبا', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['iPhone 15 متوفر عندكم؟', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['الإشعارات \u2066Oud and Amber\u2069', { fontFamily: 'arabic-400', writingDirection: 'rtl' }],
    ['+966 50 123 4567', { fontFamily: 'latin-400', writingDirection: 'ltr' }],
  ])('styles %s by its script', async (content, expectedStyle) => {
    await renderComponent(<Text testID="text">{content}</Text>);

    expect(screen.getByTestId('text')).toHaveStyle(expectedStyle);
  });

  it.each([
    ['en', 'start', 'left'],
    ['en', 'content', 'right'],
    ['ar', 'content', 'left'],
  ] as const)(
    'aligns Arabic in the %s interface with align=%s to the logical %s',
    async (language, align, textAlign) => {
      await renderComponent(<Text align={align}>مرحبا</Text>, language);

      expect(screen.getByText('مرحبا')).toHaveStyle({ textAlign });
    },
  );

  it('marks the direction of Arabic that starts with a Latin word', async () => {
    await renderComponent(<Text>iPhone متوفر عندكم؟</Text>);

    expect(screen.getByText('\u200FiPhone متوفر عندكم؟')).toBeOnTheScreen();
  });

  it('isolates a phone number in Arabic', async () => {
    await renderComponent(<Text>اتصل على +966 50 123 4567</Text>);

    expect(screen.getByText('اتصل على \u2066+966 50 123 4567\u2069')).toBeOnTheScreen();
  });
});
