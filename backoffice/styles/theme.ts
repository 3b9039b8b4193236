import { createTheme, type CSSVariablesResolver } from '@mantine/core';

export const ICON_SIZE = { small: 14, medium: 18, large: 26 };

export const theme = createTheme({
  fontFamily: 'Inter, system-ui, sans-serif',
  headings: { fontWeight: '600' },
  primaryColor: 'green',
  primaryShade: 7,
  black: '#111827',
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
    Table: { defaultProps: { verticalSpacing: 'sm' } },
  },
});

/** Mantine's default dimmed, placeholder, error and tinted text colors are below WCAG AA contrast. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--app-header-gradient': 'linear-gradient(135deg, #2A6E3F, #2D8033)',
    '--app-header-button': 'rgb(0 0 0 / 18%)',
    '--app-brand-font': '"Playfair Display", serif',
  },
  light: {
    '--app-page-background': '#F4F6F5',
    '--app-border-color': '#E5E7EB',
    '--mantine-color-dimmed': '#59626F',
    '--mantine-color-placeholder': '#656E7B',
    '--mantine-color-error': '#B42318',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#912018',
    '--mantine-color-red-light-color': '#A11F15',
    '--mantine-color-yellow-light-color': '#7A4A00',
  },
  dark: {
    '--app-page-background': '#0F1511',
    '--app-border-color': '#2B352E',
    '--mantine-color-dimmed': '#A3AEA6',
    '--mantine-color-placeholder': '#9AA59D',
    '--mantine-color-error': '#FF9C92',
    '--mantine-color-red-filled': '#B42318',
    '--mantine-color-red-filled-hover': '#912018',
    '--mantine-color-green-light': '#1C3825',
    '--mantine-color-green-light-hover': '#23452E',
    '--mantine-color-green-light-color': '#B9E0C2',
    '--mantine-color-gray-light': '#2B352E',
  },
});
