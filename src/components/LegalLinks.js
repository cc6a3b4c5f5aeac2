import { View } from 'react-native';
import { t } from '../i18n';
import { useServices } from '../services/context';
import { Button } from './Button';
import { layout } from './layout';
import { useOpenLink } from './useOpenLink';

export function LegalLinks() {
  const { server } = useServices();
  const openLink = useOpenLink();
  return (
    <View style={[layout.wrap, layout.footer]}>
      {['terms', 'privacy'].map((page) => (
        <Button
          key={page}
          role="link"
          kind="plain"
          tone="quiet"
          label={t(`paywall.${page}`)}
          onPress={() => openLink(server.pageUrl(page))}
        />
      ))}
    </View>
  );
}
