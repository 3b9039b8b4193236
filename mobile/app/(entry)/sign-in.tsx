export { SignInScreen as default } from '@/components/SignIn/SignInScreen';
