import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { FirstBranchScreen } from '@/src/branches/first-branch-screen';
import { Overlays } from '@/src/components/overlays';
import { fill } from '@/src/components/row';
import { SessionProvider, useSessionState } from '@/src/hooks/session';
import { useCurrentBranch, WorkspaceProvider } from '@/src/hooks/workspace';
import { KeyboardProvider } from '@/src/platform/keyboard';
import { colors } from '@/src/theme';
import { useFontsReady } from '@/src/theme/use-fonts';

import { SignInScreen } from './lazy-screens';
import { RecoveryScreen } from './recovery-screen';
import { Workbench } from './workbench';

/** Without this the navigator paints its own light grey behind every screen. */
const NAVIGATOR_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.green },
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATOR_THEME}>
      <KeyboardProvider>
        <SessionProvider>
          <StatusBar style="light" />
          <View role="main" style={fill}>
            <SessionGate />
            <Overlays />
          </View>
        </SessionProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}

/** Routes are drawn only for a user in a branch. The address stays as it is meanwhile, so a link outlives sign-in. */
function SessionGate(): ReactElement | null {
  const session = useSessionState();
  const ready = useFontsReady() && session.kind !== 'starting';

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  if (session.kind === 'signedOut') return <SignInScreen {...session} />;
  if (session.kind === 'recovery') return <RecoveryScreen {...session} />;
  return (
    <WorkspaceProvider key={session.workspace.user.id} workspace={session.workspace}>
      <BranchGate />
    </WorkspaceProvider>
  );
}

function BranchGate(): ReactElement {
  return useCurrentBranch() ? <Workbench /> : <FirstBranchScreen />;
}
