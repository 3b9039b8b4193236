import { createTheme, type CSSVariablesResolver } from '@mantine/core';

export const ICON_SIZE = { small: 14, medium: 18, large: 26 };

export const theme = createTheme({
  fontFamily: 'Inter, system-ui, sans-serif',
  headings: { fontWeight: '600' },
  primaryColor: 'green',
  primaryShade: 7,
  black: '#17211B',
  colors: {
    green: [
      '#EEF8F0',
      '#DDF0E1',
      '#B9E0C2',
      '#93D0A1',
      '#72C285',
      '#4FAB63',
      '#349339',
      '#2A6E3F',
      '#225B34',
      '#1A4728',
    ],
    dark: [
      '#E8EDE9',
      '#C5CEC7',
      '#A3AEA6',
      '#7C887F',
      '#39443C',
      '#2B352E',
      '#202923',
      '#171F1A',
      '#0F1511',
      '#0A0E0B',
    ],
  },
  radius: { sm: '8px', md: '12px', lg: '20px', xl: '24px' },
  defaultRadius: 'md',
  shadows: { sm: '0 2px 12px rgb(17 24 39 / 6%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Badge: {
      defaultProps: {
        variant: 'light',
        radius: 'sm',
        tt: 'none',
        fw: 500,
        fz: 'xs',
        h: 24,
        px: 8,
        lts: 0,
      },
    },
    Button: { defaultProps: { fw: 600 } },
    Checkbox: { defaultProps: { radius: 5 } },
    Drawer: {
      defaultProps: {
        position: 'right',
        size: 520,
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
      },
    },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
      },
    },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
    Combobox: { defaultProps: { shadow: 'md' } },
    Table: { defaultProps: { verticalSpacing: 'sm' } },
  },
});

/** Mantine's default dimmed, placeholder, error and tinted text colors are below WCAG AA contrast. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--app-brand-font': '"Playfair Display", serif',
  },
  light: {
    '--app-header-gradient': 'linear-gradient(135deg, #2A6E3F, #2C7F33)',
    '--app-page-background': '#F4F7F5',
    '--app-border-color': '#E5E7EB',
    '--mantine-color-dimmed': '#56615A',
    '--mantine-color-placeholder': '#636E67',
    '--mantine-color-error': '#B42318',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#912018',
    '--mantine-color-red-light-color': '#A11F15',
    '--mantine-color-yellow-light-color': '#7A4A00',
  },
  dark: {
    '--app-header-gradient': 'linear-gradient(135deg, #14381F, #1C5224)',
    '--app-page-background': '#0C120F',
    '--app-border-color': '#2B352E',
    '--mantine-color-dimmed': '#A3AEA6',
    '--mantine-color-placeholder': '#9AA59D',
    '--mantine-color-error': '#FF9C92',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#912018',
    '--mantine-color-red-light': '#3D1B18',
    '--mantine-color-red-light-color': '#FFB4AC',
    '--mantine-color-yellow-light': '#3A2C0E',
    '--mantine-color-yellow-light-color': '#FFD37A',
    '--mantine-color-green-light': '#1C3825',
    '--mantine-color-green-light-hover': '#23452E',
    '--mantine-color-green-light-color': '#B9E0C2',
    '--mantine-color-gray-light': '#2B352E',
  },
});

const FILLED_INPUT = { defaultProps: { variant: 'filled', size: 'md', labelProps: { fz: 'sm' } } };

export const signInTheme = createTheme({
  components: { TextInput: FILLED_INPUT, PasswordInput: FILLED_INPUT },
});
