import type { Messages } from "../language";

export const notifications = {
  title: { de: "Mitteilungen", en: "Notifications" },
  kind_order_status: { de: "Bestellstatus", en: "Order status" },
  kind_price_update: { de: "Preisänderungen", en: "Price changes" },
  kind_news: { de: "Neuigkeiten", en: "News" },

  allowPermission: { de: "Mitteilungen erlauben", en: "Allow notifications" },
  permissionBenefit: {
    de: "Sie erfahren, wenn Ihre Bestellung bestätigt oder versendet wird.",
    en: "Find out when your order is confirmed or shipped.",
  },
  permissionGranted: { de: "Mitteilungen sind erlaubt", en: "Notifications are allowed" },
  permissionGrantedHint: {
    de: "Ton und Sperrbildschirm wählen Sie in den Systemeinstellungen.",
    en: "Choose sound and lock screen in the system settings.",
  },
  permissionDenied: { de: "Mitteilungen sind blockiert", en: "Notifications are blocked" },
  permissionDeniedHint: {
    de: "Das lässt sich in den Systemeinstellungen ändern.",
    en: "You can allow them in the system settings.",
  },
  promptTitle: { de: "Keine Lieferung verpassen", en: "Never miss a delivery" },
  promptAccept: { de: "Erlauben", en: "Allow" },
  promptDecline: { de: "Nein, danke", en: "No, thanks" },

  dismissBanner: { de: "Mitteilung ausblenden", en: "Dismiss notification" },
  newCount: { de: "{{count}} neue Mitteilungen", en: "{{count}} new notifications" },

  bellLabel: { de: "Mitteilungen, {{count}} ungelesen", en: "Notifications, {{count}} unread" },
  unread: { de: "Neu", en: "New" },
  unreadCount: { de: "{{count}} ungelesen", en: "{{count}} unread" },
  allRead: { de: "Sie haben alles gelesen.", en: "You have read everything." },
  markAllRead: { de: "Als gelesen markieren", en: "Mark all read" },
  emptyTitle: { de: "Noch keine Mitteilungen", en: "No notifications yet" },
  emptyMessage: {
    de: "Hier lesen Sie, was sich bei Ihren Bestellungen und Preisen tut.",
    en: "This is where you read about changes to your orders and prices.",
  },
  guestTitle: { de: "Bleiben Sie auf dem Laufenden", en: "Stay up to date" },
  guestMessage: {
    de: "Melden Sie sich an, um Mitteilungen zu Ihren Bestellungen zu erhalten.",
    en: "Sign in to receive notifications about your orders.",
  },

  settingsTitle: { de: "Mitteilungen verwalten", en: "Notification settings" },
  settingsOffline: {
    de: "Sie sind offline. Zum Ändern und Testen brauchen Sie eine Verbindung.",
    en: "You are offline. You need a connection to change or test these settings.",
  },
  mainSwitch: { de: "Mitteilungen erhalten", en: "Receive notifications" },
  mainSwitchHint: {
    de: "Gilt für alle Ihre Geräte. In der App können Sie immer alles nachlesen.",
    en: "Applies to all your devices. You can always read everything in the app.",
  },
  kindsTitle: { de: "Themen", en: "Topics" },
  kindHint_order_status: { de: "Vom Eingang bis zur Zustellung", en: "From receipt to delivery" },
  kindHint_price_update: { de: "Wenn sich Ihre Preise ändern", en: "When your prices change" },
  kindHint_news: { de: "Neue Produkte und Aktionen", en: "New products and offers" },
  deviceTitle: { de: "Dieses Gerät", en: "This device" },
  sendTest: { de: "Testmitteilung senden", en: "Send test notification" },
  sendTestHint: { de: "Sie erscheint nach wenigen Sekunden.", en: "It appears within a few seconds." },
  sendTestDisabled: { de: "Schalten Sie dafür Mitteilungen ein.", en: "Turn on notifications first." },
} satisfies Messages;
