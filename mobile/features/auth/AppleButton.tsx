/** Sign in with Apple is offered on iOS only. */
const AppleButton = (): null => null;

export default AppleButton;
