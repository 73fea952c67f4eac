import { LEGAL_PAGES } from '@pressleaf/core/api';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { publisherContact } from '../../../data/account/support';
import { absoluteUrl } from '../../../data/api/client';
import { services } from '../../../domain/services';
import { useSource } from '../../hooks/useSource';
import { showFailure, showToast } from '../../store/toastStore';
import { accountStrings } from '../../strings/account';
import { size } from '../../theme';
import Icon from '../common/basics/Icon';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';

/** The terms, privacy and account deletion pages, which open in the browser, and the publisher's address. */
export default function LegalLinks(): ReactElement {
  const contact = useSource(publisherContact);

  async function write(): Promise<void> {
    const { data, error } = contact.data ? contact : await contact.refetch();
    if (!data) return showFailure(error);
    return services()
      .openLink(`mailto:${data.email}`)
      .catch(() => showToast(accountStrings.noMailApp(data.email)));
  }

  return (
    <Card rows>
      {LEGAL_PAGES.map(page => (
        <ListRow
          key={page}
          title={accountStrings.legal[page]}
          trailing={<Icon icon={ExternalLink} tone="muted" size={size.iconSmall} />}
          onPress={() =>
            services()
              .openLink(absoluteUrl(`/${page}`))
              .catch(showFailure)
          }
        />
      ))}
      <ListRow
        title={accountStrings.contact}
        subtitle={contact.data?.email}
        trailing={<Icon icon={Mail} tone="muted" size={size.iconSmall} />}
        onPress={write}
      />
    </Card>
  );
}
