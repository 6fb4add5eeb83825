# From a photo to a favourite preview, on a debug build served by `npm run dev:phone`.
appId: app.facewise
---
- addMedia:
    - ../../packages/face/test/photos/astronaut.png
- launchApp:
    clearState: true

# Welcome. The first launch waits for Metro.
- extendedWaitUntil:
    visible: Your face is measured on your phone
    timeout: 120000
- tapOn: Next
- tapOn: Next
- tapOn: Start
- assertVisible: Add a front-facing photo to begin

# Analysis. The system picker lists the newest photo first.
- tapOn: Choose photo
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn:
          text: Photo taken on.*
          index: 0
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn:
          id: PXGGridLayout-Info
          index: 0
- assertVisible: Your result
- assertVisible: Your face shape

# Try-on, with fake Billing
- scrollUntilVisible:
    element: See what suits me
- tapOn: See what suits me
- tapOn: "All looks: Frames"
- tapOn: Round frames\..*
- tapOn: Try on my face
- tapOn: Agree and continue
- tapOn:
    text: Subscribe
    enabled: true
- extendedWaitUntil:
    visible: Show at the shop
    timeout: 60000

# Compare. Dragging the divider must not start swipe-back.
- swipe:
    from:
      text: Before and after divider
    direction: RIGHT
- tapOn: Favourite
- tapOn: Show at the shop
- assertVisible: Hide notes
- tapOn: Close

# The favourite persists across a restart.
- launchApp
- tapOn: Gallery.*
- tapOn: "Preview: Round frames.*"
- assertVisible: Before and after divider
- tapOn: Back

# Delete all my data
- tapOn: Settings
- scrollUntilVisible:
    element: Delete all my data
- tapOn: Delete all my data
- tapOn: Delete everything
- assertVisible: Add a front-facing photo to begin
- tapOn: Gallery.*
- assertVisible: Tap the heart on a preview to keep it here.
