import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../../domain/services';

/** Enough to read the label on a pattern's smallest piece. */
const MAX_ZOOM = 6;

function OpenPdf({ uri, page, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
  const pdf = useRef<PdfRef>(null);
  // Android reloads the document whenever a prop changes, so later pages are turned by command. iOS goes back to the
  // `page` prop whenever the view is resized, so there the prop must follow the reader.
  const turnsByCommand = Platform.OS === 'android';
  const [openingPage] = useState(page);
  const shownPage = useRef(page);

  useEffect(() => {
    if (!turnsByCommand || page === shownPage.current) return;
    shownPage.current = page;
    pdf.current?.setPage(page);
  }, [page, turnsByCommand]);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      page={turnsByCommand ? openingPage : page}
      horizontal
      enablePaging
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={turnedTo => {
        shownPage.current = turnedTo;
        onPageChange(turnedTo);
      }}
      onError={onError}
      style={styles.pdf}
    />
  );
}

function PdfView(props: PdfViewProps): ReactElement {
  return <OpenPdf key={props.uri} {...props} />;
}

export default memo(PdfView);

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
