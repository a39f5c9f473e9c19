import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of a view, with a message, in the phone's share sheet. */
export const shareView = async (view, message) => {
  // Not a file: Android may put that where the share sheet cannot read it.
  const url = await captureRef(view, { format: 'png', result: 'data-uri' });
  await Share.open({
    url,
    message,
    type: 'image/png',
    useInternalStorage: true,
    failOnCancel: false,
  });
};
