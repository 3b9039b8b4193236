import { formatInGroups, type Enrollment } from '@watchlamp/contract/account';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '@/styles/appearance';
import { SIZE } from '@/styles/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { showToast } from '../ui/Toasts';
import { CodeForm } from './CodeForm';
import type { RequestState } from './RequestForm';
import { SecretText } from './SecretText';
import { useAccountStyles } from './styles';

interface EnrollmentFormProps {
  enrollment: Enrollment;
  request: RequestState;
  onSubmit: (code: string) => void;
}

export function EnrollmentForm({ enrollment, request, onSubmit }: EnrollmentFormProps): ReactNode {
  const styles = useAccountStyles();
  const { colors } = useTheme();
  const [isQrCodeShown, setIsQrCodeShown] = useState(false);

  function openAuthenticator(): void {
    // The platform's error message quotes the link, which contains the secret.
    openURL(enrollment.uri).catch(() =>
      showToast(
        'error',
        'No authenticator app found',
        'Install one, or copy the setup key into it.',
      ),
    );
  }

  return (
    <>
      <AppText>
        Add Watchlamp to an authenticator app, then come back and type the code that it shows.
      </AppText>
      <Button
        label="Open authenticator app"
        icon={ExternalLink}
        variant="secondary"
        onPress={openAuthenticator}
      />
      <View style={layoutStyles.tightStack}>
        <SecretText
          label="Setup key"
          text={formatInGroups(enrollment.secret, ' ')}
          copiedText={enrollment.secret}
        />
        <Button
          label={isQrCodeShown ? 'Hide QR code' : 'Show QR code'}
          icon={QrCodeIcon}
          variant="link"
          onPress={() => setIsQrCodeShown(!isQrCodeShown)}
        />
        {isQrCodeShown && (
          <View accessible role="img" aria-label="QR code of the setup key" style={styles.qrCode}>
            <QRCode
              value={enrollment.uri}
              size={SIZE.qrCode}
              color={colors.barcodeInk}
              backgroundColor={colors.barcodePaper}
            />
          </View>
        )}
      </View>
      <CodeForm kind="authenticator" request={request} onSubmit={onSubmit} />
    </>
  );
}
