<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.94"
        android:scaleY="0.94"
        android:translateX="12"
        android:translateY="12">
        <group android:rotation="45">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="135">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="225">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
        <group android:rotation="315">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z" />
        </group>
    </group>
</vector>
