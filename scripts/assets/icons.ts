// Draws the app's mark, a timer's dial of rounds around a play sign, as the icon and the splash.
import { chromium } from '@playwright/test';

import { PHASE_LOOKS } from '../../src/theme/run-colors';
import { findBrowser } from '../find-browser';

const SIZE = 1024;

const mark = (scale: number): string => `
    <g transform="translate(512 512) scale(${scale})" fill="none" stroke="#fff"
        stroke-linecap="round" stroke-linejoin="round">
        <path d="M-78 -356 H78 M0 -356 V-270" stroke-width="64" />
        <g transform="translate(0 46)">
            <circle r="290" stroke-width="76" stroke-linecap="butt" pathLength="120"
                stroke-dasharray="27 3" stroke-dashoffset="13.5" />
            <path d="M-62 -104 L112 0 L-62 104 Z" fill="#fff" stroke-width="44" />
        </g>
    </g>`;

const images = {
    icon: `<rect width="${SIZE}" height="${SIZE}" fill="${PHASE_LOOKS.work.backdrop[0]}" />${mark(1)}`,
    // Android crops an adaptive icon to a circle of 61% of its side.
    mark: mark(0.72),
};

const draw = async (): Promise<void> => {
    const browser = await chromium.launch({ executablePath: findBrowser() });
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const [name, shapes] of Object.entries(images)) {
        await page.setContent(
            `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}">${shapes}</svg></body>`,
        );
        await page.screenshot({
            path: `assets/images/${name}.png`,
            omitBackground: name === 'mark',
        });
    }
    await browser.close();
};

void draw();
