import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { SheetHost } from '../components/sheets/SheetHost';
import { selectStage } from '../redux/selectors/stage';
import { useServices } from '../services/context';
import { FONT_ASSETS } from '../theme/fonts';
import { Prompts } from './Prompts';
import { RootStack } from './RootStack';

export function Navigation({ theme }) {
  const { hideSplash } = useServices();
  const stage = useSelector(selectStage);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const canShow = stage !== 'starting' && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (canShow) hideSplash();
  }, [canShow, hideSplash]);

  if (!canShow) return null;
  // Keyed, so that no screen, sheet or notice outlives its stage.
  return (
    <NavigationContainer key={stage} theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <RootStack stage={stage} />
        {stage === 'ready' && <Prompts />}
      </SheetHost>
    </NavigationContainer>
  );
}
