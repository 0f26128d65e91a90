import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

test('Japanese inside a translated sentence uses the bundled Japanese font', () => {
  render(<AppText>Kết cấu thép (鉄骨) phải vuông góc.</AppText>);

  expect(screen.getByText('鉄骨')).toHaveStyle({ fontFamily: 'NotoSansJP-500' });
});
