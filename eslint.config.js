const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const developmentImports = {
  group: ["**/dev/**", "**/test/**", "**/scripts/**"],
  message: "Application source must not import from dev/, test/ or scripts/.",
};

const featureImports = {
  group: ["@/features/*", "@/screens/*"],
  message: "Shared code must not import from features or screens.",
};

const systemSurfaceImports = {
  name: "react-native",
  importNames: ["Alert", "Modal", "Switch", "ToastAndroid", "ActionSheetIOS"],
  message: "System surfaces ignore the night palette. Use the equivalent in src/components.",
};

const hermesRestrictions = [
  {
    selector: "MemberExpression[property.name=/^(toSorted|groupBy|toLocale(Date|Time)?String|localeCompare)$/]",
    message: "This method is missing from Hermes or depends on its Intl implementation.",
  },
  {
    selector: "MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
    message: "Local Date accessors are wrong outside 1970-2037 on Hermes. Use src/core/time.",
  },
];

const colorLiteralRestriction = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*\\))$/]",
  message: "Colour literals belong in src/theme.",
};

const straySpaceRestriction = {
  selector: ":matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/])) > JSXText[value=/^ +$/]",
  message: "A space between elements is a text node, which a phone renders only inside a Text.",
};

module.exports = defineConfig([
  expoConfig,
  { ignores: ["dist/**", "build/**", "assets/**", "**/.expo/**", "test-results/**"] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@assets/**", group: "internal", position: "before" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
        },
      ],
      // The compiler checks these, and each rule parses every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["src/**", "App.tsx", "index.ts"],
    rules: {
      "no-restricted-imports": ["error", { paths: [systemSurfaceImports], patterns: [developmentImports] }],
      "no-restricted-globals": ["error", "Intl", "Temporal", "WebAssembly"],
      "no-restricted-syntax": ["error", ...hermesRestrictions, colorLiteralRestriction, straySpaceRestriction],
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["src/{components,hooks,services,state,theme}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [systemSurfaceImports], patterns: [developmentImports, featureImports] },
      ],
    },
  },
  { files: ["src/**/*.web.{ts,tsx}"], rules: { "no-restricted-globals": "off" } },
  { files: ["src/theme/**"], rules: { "no-restricted-syntax": ["error", ...hermesRestrictions] } },
  {
    files: ["src/core/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            developmentImports,
            {
              regex: "^(react|expo|@expo|@react-|@/(?!core/))",
              message: "src/core is plain TypeScript: no React, Expo or other application layer.",
            },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "src/core takes the time as a parameter." },
      ],
    },
  },
]);
