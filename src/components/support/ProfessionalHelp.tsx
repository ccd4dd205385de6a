import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HELP_LINKS, HELP_SOURCES } from '@/data/support/professionalHelp';
import { useExternalApp } from '@/hooks/support/useExternalApp';

import { SupportCard } from './SupportCard';

function HelpLinkRow({ title, description, url }: (typeof HELP_LINKS)[number]): ReactElement {
  const { openApp, hasFailed } = useExternalApp(() => Linking.openURL(url));
  return (
    <ListRow
      title={title}
      caption={hasFailed ? `That didn’t open. You can visit ${url} in a browser.` : description}
      trailing={<Icon name="open-outline" size={20} color="primary" />}
      onPress={openApp}
    />
  );
}

export function ProfessionalHelp(): ReactElement {
  return (
    <>
      <SectionHeader title="Finding professional help" caption="You can ask at any stage." />
      {HELP_SOURCES.map(({ title, text, icon, pastel }) => (
        <SupportCard key={title} title={title} icon={icon} pastel={pastel}>
          <AppText>{text}</AppText>
        </SupportCard>
      ))}
      <ListGroup title="Read more" footnote="These open in your browser and need a connection.">
        {HELP_LINKS.map((link) => (
          <HelpLinkRow key={link.url} {...link} />
        ))}
      </ListGroup>
    </>
  );
}
