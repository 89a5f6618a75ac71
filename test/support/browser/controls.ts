export const CONTROL_ROLES = ["button", "link", "switch", "checkbox", "radio", "tab", "slider", "textbox"];

const ROLE_SELECTOR = CONTROL_ROLES.map((role) => `[role=${role}]`).join();
const HIDDEN_SELECTOR = ":is([aria-hidden=true], [inert])";

/**
 * The controls of the active screen or of the topmost modal sheet, including those that need scrolling to.
 * react-native-web gives everything that can be pressed a tab index, whether or not it has a role.
 */
export const CONTROL_SELECTOR = `#root :is(input, textarea, [tabindex="0"], ${ROLE_SELECTOR}):not(${HIDDEN_SELECTOR}, ${HIDDEN_SELECTOR} *)`;
