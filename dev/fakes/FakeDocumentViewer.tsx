import { View } from 'react-native';

import type { DocumentViewerProps } from '../../src/platform/documents';

/** Tests find it by its test ID, read `props.file` and fire `statusChange` on it. */
export function FakeDocumentViewer(props: DocumentViewerProps) {
  return <View testID="document-viewer" {...props} />;
}
