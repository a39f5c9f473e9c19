import { act, renderHook } from '@testing-library/react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { useShareCard } from '../../src/hooks/useShareCard';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: {} }),
}));

const PICTURE = 'data:image/png;base64,AAAA';

const share = async () => {
  captureRef.mockResolvedValue(PICTURE);
  const { result } = renderHook(useShareCard);
  result.current.ref.current = 'card';
  await act(() => result.current.share('Hello'));
  return result.current;
};

test('the card’s picture goes to the share sheet, which may be cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await share()).toMatchObject({ busy: false, error: undefined });
  expect(captureRef).toHaveBeenCalledWith('card', expect.anything());
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: PICTURE,
      message: 'Hello',
      failOnCancel: false,
    }),
  );
});

test('a native failure is told in the app’s own words', async () => {
  Share.open.mockRejectedValue({ code: 'EUNSPECIFIED', message: 'native' });
  expect((await share()).error).toBe('errors.unexpected');
});
