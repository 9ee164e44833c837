import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

function createProviderSource(packageName: string, widgetName: string): string {
  return `package ${packageName};

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.time.LocalDate;
import java.time.ZoneId;

public class ${widgetName} extends RNWidgetProvider {
    // The shortest window that Android 12 grants without the exact-alarm permission.
    private static final long WINDOW_MS = 10 * 60 * 1000;

    @Override
    public void onUpdate(Context context, AppWidgetManager manager, int[] widgetIds) {
        super.onUpdate(context, manager, widgetIds);

        int[] allWidgetIds = manager.getAppWidgetIds(new ComponentName(context, getClass()));
        if (allWidgetIds.length == 0) return;
        Intent update = new Intent(context, getClass())
            .setAction(AppWidgetManager.ACTION_APPWIDGET_UPDATE)
            .putExtra(AppWidgetManager.EXTRA_APPWIDGET_IDS, allWidgetIds);
        PendingIntent operation = PendingIntent.getBroadcast(
            context, 0, update, PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);
        long midnightMs = LocalDate.now().plusDays(1)
            .atStartOfDay(ZoneId.systemDefault()).toInstant().toEpochMilli();
        context.getSystemService(AlarmManager.class)
            .setWindow(AlarmManager.RTC, midnightMs, WINDOW_MS, operation);
    }
}
`;
}

/**
 * Replaces the empty provider that react-native-android-widget generates with one that also
 * redraws at midnight. Apply it before that plugin: mods run in reverse order.
 */
export const withWidgetMidnightUpdate: ConfigPlugin<{ widgetName: string }> = (
  config,
  { widgetName },
) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const packageName = `${modConfig.android?.package}.widget`;
      const sourcePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
        `${widgetName}.java`,
      );
      writeFileSync(sourcePath, createProviderSource(packageName, widgetName));
      return modConfig;
    },
  ]);
