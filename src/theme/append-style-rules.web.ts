import { UnistylesRuntime } from 'react-native-unistyles';

/** The private parts of unistyles that this relies on. Its version is pinned for their sake. */
interface Registry {
    css: {
        mainMap: Map<string, unknown>;
        themesCSS: Map<string, string>;
        getStyles(): string;
        recreate(): void;
    };
    remove(): Promise<boolean>;
}

/**
 * In a browser, unistyles rewrites its whole style sheet for each style that comes or goes, which
 * is a quarter of the time that a screen takes to open. This appends a new rule, and keeps it.
 */
export const appendStyleRules = (): void => {
    const { registry } = (UnistylesRuntime as unknown as { services: { registry: Registry } })
        .services;
    const { css } = registry;
    // The themes' variables go into the library's own sheet, once.
    css.recreate();
    css.themesCSS.clear();

    const { sheet } = document.head.appendChild(document.createElement('style'));
    css.recreate = () => {
        const rule = css.getStyles();
        css.mainMap.clear();
        if (rule) sheet!.insertRule(rule, sheet!.cssRules.length);
    };
    registry.remove = async () => false;
};
