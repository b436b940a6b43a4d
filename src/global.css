@import 'tailwindcss';
@import 'uniwind';
@source '../app';

@theme {
  --font-sans: 'Inter-Regular';
  --font-strong: 'Inter-SemiBold';
  --radius-md: 8px;
  --radius-lg: 10px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f4f6f5;
      --color-card: #ffffff;
      --color-sunken: #e6ebe9;
      --color-border: #d3dbd8;
      --color-outline: #75867f;
      --color-foreground: #101715;
      --color-muted: #4e5f5a;
      --color-primary: #2c6355;
      --color-primary-tint: #d9e8e3;
      --color-warning: #8a5a00;
      --color-warning-tint: #f8eed6;
      --color-danger: #b3261e;
      --color-danger-tint: #fbe6e4;
      --color-on-color: #ffffff;
      --color-night: #46566b;
      --color-twilight: #b9a684;
      --color-daylight: #f2c14e;
      --color-star: #c27c00;
    }

    @variant dark {
      --color-background: #111514;
      --color-card: #181d1c;
      --color-sunken: #212827;
      --color-border: #2a3331;
      --color-outline: #667772;
      --color-foreground: #e8eeec;
      --color-muted: #9fb0ab;
      --color-primary: #8cc5b4;
      --color-primary-tint: #1f332e;
      --color-warning: #f0be5c;
      --color-warning-tint: #2f2714;
      --color-danger: #ff8a80;
      --color-danger-tint: #371d1b;
      --color-on-color: #0b1210;
      --color-night: #323e4f;
      --color-twilight: #7d7355;
      --color-daylight: #e8bf5e;
      --color-star: #f0be5c;
    }

    @variant black {
      --color-background: #000000;
      --color-card: #0e1211;
      --color-sunken: #181d1c;
      --color-border: #2a3331;
      --color-outline: #667772;
      --color-foreground: #e8eeec;
      --color-muted: #9fb0ab;
      --color-primary: #8cc5b4;
      --color-primary-tint: #172823;
      --color-warning: #f0be5c;
      --color-warning-tint: #261f0e;
      --color-danger: #ff8a80;
      --color-danger-tint: #2d1513;
      --color-on-color: #000000;
      --color-night: #323e4f;
      --color-twilight: #7d7355;
      --color-daylight: #e8bf5e;
      --color-star: #f0be5c;
    }
  }
}
