import { Image, StyleSheet, View } from 'react-native';
import { expo } from '@/app.json';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Column, Header, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/locales';
import { space } from '@/theme/tokens';

const mark = require('../assets/images/splash.png');

export function AboutScreen() {
  return (
    <Screen>
      <Header title={t('about.title')} />
      <Column>
        <View style={styles.masthead}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text variant="display">{t('app.name')}</Text>
          <Text tone="muted">{t('about.version', { version: expo.version })}</Text>
        </View>
        {t('about.credits', { returnObjects: true }).map(({ title, footnote, sources }) => (
          <Card key={title} title={title} footnote={footnote}>
            {sources.map(({ name, by }) => (
              <Row key={name} label={name} detail={by} />
            ))}
          </Card>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: space.xs },
  mark: { width: 2 * space.huge, height: 2 * space.huge, marginBottom: space.md },
});
